import { useNavigation } from '@react-navigation/native';

import { Icon, ListGroup, ListRow } from '../../../components';
import { useOpenServerPage } from '../useOpenServerPage';

const PUBLIC_PAGES = [
  { path: '/support', icon: 'help-circle-outline', title: 'Support' },
  { path: '/privacy', icon: 'shield-lock-outline', title: 'Privacy' },
  { path: '/delete-account', icon: 'account-off-outline', title: 'Deletion without the app' },
];

export function AboutSettings() {
  const navigation = useNavigation();
  const openServerPage = useOpenServerPage();

  return (
    <ListGroup title="About">
      {PUBLIC_PAGES.map(({ path, icon, title }) => (
        <ListRow
          key={path}
          role="link"
          icon={icon}
          title={title}
          trailing={<Icon name="open-in-new" tone="muted" size={18} />}
          hasChevron={false}
          onPress={() => openServerPage(path)}
        />
      ))}
      <ListRow
        icon="information-outline"
        title="Credits"
        onPress={() => navigation.navigate('Credits')}
      />
    </ListGroup>
  );
}
