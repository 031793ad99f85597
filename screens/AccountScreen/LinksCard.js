// The rows that lead to Labels, Organize and Trash.
import { router } from 'expo-router';
import { Fragment } from 'react';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { strings } from '../../locales';

const LINKS = [
  { ...strings.account.links.labels, icon: 'print-outline', pathname: '/labels' },
  { ...strings.account.links.organize, icon: 'pricetags-outline', pathname: '/organize' },
  { ...strings.account.links.trash, icon: 'trash-outline', pathname: '/trash' },
];

export default function LinksCard() {
  return (
    <Card title={strings.account.links.title}>
      {LINKS.map(({ title, subtitle, icon, pathname }, index) => (
        <Fragment key={pathname}>
          {index > 0 && <Divider />}
          <ListRow
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} />}
            onPress={() => router.navigate(pathname)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
