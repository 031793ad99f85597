// Every string that users see, grouped by screen.
import account from './en/account.js';
import boxDetail from './en/boxDetail.js';
import boxEdit from './en/boxEdit.js';
import boxList from './en/boxList.js';
import common from './en/common.js';
import errors from './en/errors.js';
import labels from './en/labels.js';
import labelScan from './en/labelScan.js';
import organize from './en/organize.js';
import pro from './en/pro.js';
import search from './en/search.js';
import share from './en/share.js';
import signIn from './en/signIn.js';
import suggestions from './en/suggestions.js';
import trash from './en/trash.js';

export const strings = {
  account,
  boxDetail,
  boxEdit,
  boxList,
  common,
  errors,
  labels,
  labelScan,
  organize,
  pro,
  search,
  share,
  signIn,
  suggestions,
  trash,
};
