// What Pro unlocks. The Upgrade screen lists every entry, and Box edit heads its Pro fields with them.
import { strings } from '../locales/index.js';

const { reminder, attachments, members } = strings.pro.benefits;

export const PRO_BENEFITS = {
  reminder: { icon: 'alarm-outline', ...reminder },
  attachments: { icon: 'attach', ...attachments },
  members: { icon: 'people-outline', ...members },
};
