// A page cannot open the browser's settings, so this says where they are.
import Notice from '../../components/Notice';
import { strings } from '../../locales';

export default function SettingsButton() {
  return <Notice tone="neutral" message={strings.labelScan.permission.browserInstructions} />;
}
