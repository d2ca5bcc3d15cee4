import { ScrollView } from 'react-native';
import { TabHeader } from '@/components/shell/TabHeader';
import { Icon, Row, Screen, type IconName } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';

const PAGES: { path: string; title: string; icon: IconName }[] = [
  { path: '/admin/people', title: 'People', icon: 'people-outline' },
  { path: '/admin/import', title: 'Import staff', icon: 'upload-file' },
];

export function AdminMenu() {
  const { open, isOpen } = useOpen();
  return (
    <Screen list header={<TabHeader title="Admin" />}>
      <ScrollView>
        {PAGES.map(({ path, title, icon }) => (
          <Row
            key={path}
            title={title}
            leading={<Icon name={icon} colour="link" />}
            current={isOpen(path)}
            onPress={() => open(path)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
