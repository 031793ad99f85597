// Setting reminders, and the job that mails them.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { startMailCatcher } from '../../dev/server/startMailCatcher.js';
import { createSmtpMailer } from '../../server/mail/createSmtpMailer.js';
import { CLAIM_TIMEOUT_MS, RETRY_DELAYS_MS } from '../../server/reminders/sendDueReminders.js';
import { assertApplied, assertError, assertProperties } from './support/assertions.js';
import { FUTURE_DATE, setUpBackend, setUpBox } from './support/fixtures.js';

const TODAY = '2030-01-15';
const NOON = Date.parse(`${TODAY}T12:00Z`);

// Sets a reminder at NOON on a clock that only the test moves.
async function setUpReminder(testContext, { mailer, timeZone = 'UTC', dueDate = TODAY, note } = {}) {
  let now = NOON;
  const sendMail = testContext.mock.fn(async () => {});
  const fixture = await setUpBox(testContext, {
    clock: { now: () => now },
    mailer: mailer ?? { sendMail },
    reportError: testContext.mock.fn(),
  });
  const { backend, owner, box, boxPath } = fixture;
  const setReminder = (body, headers) => owner.request('PUT', `${boxPath}/reminder`, body, headers);
  await owner.request('PATCH', '/account', { timeZone });
  assertApplied(await setReminder({ dueDate, note }));

  return {
    ...fixture,
    sendMail,
    setReminder,
    getState: async () => (await owner.getBox(box.id)).reminder.state,
    runJobAt(timestamp) {
      now = timestamp;
      return backend.runReminderJob();
    },
  };
}

async function setUpSmtp(testContext, onMail) {
  const mailCatcher = await startMailCatcher(onMail);
  testContext.after(() => mailCatcher.close());
  return createSmtpMailer({ smtpUrl: mailCatcher.smtpUrl, mailFrom: 'Underlid <boxes@example.com>' });
}

test('acceptance check 9: reminder email has the box name and note, and the state becomes sent', async (t) => {
  const mails = [];
  const mailer = await setUpSmtp(t, (mail) => mails.push(mail));
  const { owner, runJobAt, getState } = await setUpReminder(t, { mailer, note: 'Air the coats' });
  await runJobAt(NOON);

  assert.deepEqual(
    mails.map((mail) => mail.to.text),
    [owner.email],
  );
  assert.match(mails[0].text, /Winter clothes[^]*Air the coats/);
  assert.equal(await getState(), 'sent');
});

describe('the mail', () => {
  test('lists the location and the items, with no link', async (t) => {
    const { owner, boxPath, sendMail, runJobAt } = await setUpReminder(t);
    await owner.request('PATCH', boxPath, {
      locationId: await owner.createTerm('locations', { name: 'Attic' }),
    });
    await runJobAt(NOON);

    assert.equal(
      sendMail.mock.calls[0].arguments[0].text,
      "Here is your reminder for box #1, Winter clothes.\n\nLocation: Attic\n\nWhat's inside:\n- Scarf × 2",
    );
  });

  test("keeps users' text as text", async (t) => {
    const mails = [];
    const note = '<b>Ёлка</b>\n.\nBcc: other@example.com';
    const { owner, boxPath, runJobAt } = await setUpReminder(t, {
      mailer: await setUpSmtp(t, (mail) => mails.push(mail)),
      note,
    });
    await owner.request('PATCH', boxPath, { name: '冬物 & <pans>\r\nCc: other@example.com' });
    await runJobAt(NOON);

    assertProperties(mails[0], {
      subject: 'Reminder: 冬物 & <pans> Cc: other@example.com',
      cc: undefined,
      bcc: undefined,
      html: false,
    });
    assert.ok(mails[0].text.includes(note));
  });

  test('has a Message-ID derived from the reminder', async (t) => {
    const mails = [];
    const { owner, box, runJobAt } = await setUpReminder(t, {
      mailer: await setUpSmtp(t, (mail) => mails.push(mail)),
    });
    await runJobAt(NOON);

    assert.equal(mails[0].messageId, `<reminder-${(await owner.getBox(box.id)).reminder.id}@example.com>`);
  });
});

describe('the send time', () => {
  // [time zone, due date, 09:00 on that date in UTC]
  const SEND_TIMES = [
    ['America/New_York', '2030-03-10', '2030-03-10T13:00Z'], // Daylight saving time starts.
    ['America/New_York', '2030-11-03', '2030-11-03T14:00Z'], // Daylight saving time ends.
    ['Asia/Kathmandu', '2030-06-01', '2030-06-01T03:15Z'],
    ['Pacific/Kiritimati', '2030-06-01', '2030-05-31T19:00Z'],
  ];

  for (const [timeZone, dueDate, sendTime] of SEND_TIMES) {
    test(`is 09:00 in ${timeZone} on ${dueDate}`, async (t) => {
      const { runJobAt, getState } = await setUpReminder(t, { timeZone, dueDate });
      await runJobAt(Date.parse(sendTime) - 1);
      assert.equal(await getState(), 'scheduled');

      await runJobAt(Date.parse(sendTime));
      assert.equal(await getState(), 'sent');
    });
  }

  test('is the next run, at any hour, once the due date has passed', async (t) => {
    const { runJobAt, getState } = await setUpReminder(t);
    await runJobAt(Date.parse('2030-01-17T03:00Z'));
    assert.equal(await getState(), 'sent');
  });
});

describe('the job', () => {
  test('sends once across overlapping and later runs', async (t) => {
    const { sendMail, runJobAt } = await setUpReminder(t);
    await Promise.all([runJobAt(NOON), runJobAt(NOON)]);
    await runJobAt(NOON + CLAIM_TIMEOUT_MS);

    assert.equal(sendMail.mock.callCount(), 1);
  });

  test('puts the new state in the next pull', async (t) => {
    const { owner, runJobAt } = await setUpReminder(t);
    const { cursor } = await owner.pullChanges();
    await runJobAt(NOON);

    assert.equal((await owner.pullChanges(cursor)).boxes[0].reminder.state, 'sent');
  });

  test('retries a rejected mail 3 times, then sets the state to failed', async (t) => {
    const rejectMail = t.mock.fn(() => Promise.reject(new Error('Mailbox unavailable')));
    const { runJobAt, getState } = await setUpReminder(t, { mailer: await setUpSmtp(t, rejectMail) });
    const states = [];
    for (let hourOffset = 0; hourOffset < 5; hourOffset += 1) {
      await runJobAt(NOON + hourOffset * 3_600_000);
      states.push(await getState());
    }

    assert.deepEqual(states, ['scheduled', 'scheduled', 'scheduled', 'failed', 'failed']);
    assert.equal(rejectMail.mock.callCount(), 4);
  });

  test('waits for the retry delay after a failure', async (t) => {
    const { sendMail, runJobAt, getState } = await setUpReminder(t);
    sendMail.mock.mockImplementationOnce(() => Promise.reject(new Error('ECONNREFUSED')));
    await runJobAt(NOON);
    await runJobAt(NOON + RETRY_DELAYS_MS[0] - 1);
    assert.equal(await getState(), 'scheduled');

    await runJobAt(NOON + RETRY_DELAYS_MS[0]);
    assert.equal(await getState(), 'sent');
  });

  test('sends a reminder whose claim expired', async (t) => {
    const { sendMail, runJobAt, getState } = await setUpReminder(t);
    sendMail.mock.mockImplementationOnce(() => new Promise(() => {}));
    runJobAt(NOON);
    await runJobAt(NOON + CLAIM_TIMEOUT_MS);

    assert.equal(await getState(), 'sent');
  });

  test('leaves a reminder scheduled that was changed during the send', async (t) => {
    const { sendMail, setReminder, runJobAt, getState } = await setUpReminder(t);
    sendMail.mock.mockImplementationOnce(() => setReminder({ dueDate: FUTURE_DATE }));
    await runJobAt(NOON);

    assert.equal(await getState(), 'scheduled');
  });

  test('holds a reminder while Pro is lapsed', async (t) => {
    const { backend, owner, runJobAt, getState } = await setUpReminder(t);
    await backend.setPro(owner.email, false);
    await runJobAt(NOON);
    assert.equal(await getState(), 'scheduled');

    await backend.setPro(owner.email, true);
    await runJobAt(NOON);
    assert.equal(await getState(), 'sent');
  });

  test('holds the reminder of a trashed box', async (t) => {
    const { owner, boxPath, runJobAt, getState } = await setUpReminder(t);
    await owner.request('POST', `${boxPath}/trash`);
    await runJobAt(NOON);

    assert.equal(await getState(), 'scheduled');
  });
});

describe('setting a reminder', () => {
  test("rejects a date that is past in the user's time zone", async (t) => {
    const { setReminder } = await setUpReminder(t, { timeZone: 'Pacific/Kiritimati', dueDate: FUTURE_DATE });
    assertError(await setReminder({ dueDate: TODAY }), 400, 'invalid_due_date');
  });

  test('accepts a date that was today when the change was made offline', async (t) => {
    const { setReminder } = await setUpReminder(t);
    assertApplied(
      await setReminder({ dueDate: '2030-01-14' }, { 'Changed-At': Date.parse('2030-01-14T20:00Z') }),
    );
  });

  test('rejects a date that does not exist', async (t) => {
    const { setReminder } = await setUpReminder(t);
    assertError(await setReminder({ dueDate: '2030-02-30' }), 400, 'invalid_request');
  });

  test('requires Pro', async (t) => {
    const { backend, owner, setReminder } = await setUpReminder(t);
    await backend.setPro(owner.email, false);
    assertError(await setReminder({ dueDate: FUTURE_DATE }), 402, 'pro_required');
  });

  test('requires a verified address', async (t) => {
    const owner = await (await setUpBackend(t)).createAccount({ isPro: true, isEmailVerified: false });
    const box = await owner.createBox();
    assertError(
      await owner.request('PUT', `/boxes/${box.id}/reminder`, { dueDate: FUTURE_DATE }),
      403,
      'email_not_verified',
    );
  });
});
