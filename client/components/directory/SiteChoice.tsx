import { useState } from 'react';
import { Chip, Icon, PagedList, PickerField, Row, SearchField, Sheet, View } from '@/components/ui';
import { useHasSites, useSiteSearch } from '@/hooks/directory/useSiteSearch';

export interface ChosenSite {
  id: string;
  name: string;
}

interface Props {
  value: ChosenSite | null;
  onChange(site: ChosenSite | null): void;
}

function SiteSheet({ value, onChange, noneLabel, onClose }: Props & { noneLabel: string; onClose(): void }) {
  const [typed, setTyped] = useState('');
  const sites = useSiteSearch(typed);
  const choose = (site: ChosenSite | null) => (onClose(), onChange(site));
  return (
    <Sheet tall title="Site" onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchField placeholder="Search sites and regions" maxLength={120} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={sites}
        items={sites.items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={value ? <Row title={noneLabel} onPress={() => choose(null)} /> : null}
        renderItem={({ item: { id, name, region } }) => (
          <Row
            title={name}
            subtitle={region}
            titleExtra={id === value?.id && <Icon name="check" size={20} color="link" />}
            onPress={() => choose({ id, name })}
          />
        )}
        empty={{ icon: 'place', title: 'No site matches', message: "Try part of a site's name, or its region." }}
      />
    </Sheet>
  );
}

/** A chip that narrows a list of people to one site. */
export function SiteFilter(props: Props) {
  const [isOpen, setOpen] = useState(false);
  if (!useHasSites() && !props.value) return null;
  return (
    <>
      <Chip
        icon="expand-more"
        label={props.value?.name ?? 'Site'}
        selected={!!props.value}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SiteSheet {...props} noneLabel="All sites" onClose={() => setOpen(false)} />}
    </>
  );
}

export function SiteField({ error, ...props }: Props & { error?: string }) {
  const [isOpen, setOpen] = useState(false);
  if (!useHasSites() && !props.value) return null;
  return (
    <>
      <PickerField
        label="Site"
        placeholder="No site"
        value={props.value?.name}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SiteSheet {...props} noneLabel="No site" onClose={() => setOpen(false)} />}
    </>
  );
}
