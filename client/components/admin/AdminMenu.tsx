import { ScrollView } from 'react-native';
import { TabHeader } from '@/components/shell/TabHeader';
import { Icon, Row, Screen, SectionLabel, View, type IconName } from '@/components/ui';
import { useHasRole } from '@/hooks/useMe';
import { useOpen, type AppPath } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { usePath } from '@/stores/path';

type Page = { path: AppPath; title: string; icon: IconName };

const PEOPLE: Page = { path: '/admin/people', title: 'People', icon: 'people-outline' };
const ADMIN_PAGES: Record<string, Page[]> = {
  Directory: [
    { path: '/admin/overview', title: 'Overview', icon: 'space-dashboard' },
    PEOPLE,
    { path: '/admin/sites', title: 'Sites and groups', icon: 'storefront' },
    { path: '/admin/import', title: 'Import staff', icon: 'upload-file' },
    { path: '/admin/audit', title: 'Audit log', icon: 'history' },
  ],
  Settings: [
    { path: '/admin/organisation', title: 'Organisation', icon: 'apartment' },
    { path: '/admin/sign-in-policy', title: 'Sign-in policy', icon: 'policy' },
    { path: '/admin/work-credentials', title: 'LDAP directory', icon: 'dns' },
    { path: '/admin/work-credentials-sso', title: 'Single sign-on', icon: 'login' },
    { path: '/admin/api-tokens', title: 'API tokens and SCIM', icon: 'key' },
  ],
};

export function AdminMenu() {
  const { open, isOpen } = useOpen();
  const [wide, isAtRoot] = [useWide(), usePath(({ path }) => path === '/admin')];
  const sections = useHasRole('directoryAdmin') ? ADMIN_PAGES : { Directory: [PEOPLE] };
  return (
    <Screen list header={<TabHeader title="Admin" />}>
      <ScrollView>
        {Object.entries(sections).map(([section, pages]) => (
          <View key={section} className="pb-3">
            <SectionLabel className="px-4 py-2">{section}</SectionLabel>
            {pages.map(({ path, title, icon }) => (
              <Row
                key={path}
                title={title}
                leading={<Icon name={icon} color="link" />}
                selected={isOpen(path) || (path === '/admin/overview' && wide && isAtRoot)}
                onPress={() => open(path)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
