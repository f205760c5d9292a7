import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Choices from '../../components/Choices';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import {useMatters} from '../../network/matters';
import {MY_APPLICATIONS} from '../../routes/matters';
import {useRouter} from '../../routes/useRouter';
import {useDebouncedValue} from '../../shared/utils/useDebouncedValue';
import FilterStrip from './FilterStrip';
import MatterRow from './MatterRow';

const ServiceCatalogueScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const [searchText, setSearchText] = useState('');
  const [departmentId, setDepartmentId] = useState<string>();
  const q = useDebouncedValue(searchText.trim());
  const isSearching = q !== '';
  const query = useMatters(isSearching ? {q} : {q, departmentId});

  const header = (
    <>
      <SearchField
        label={t('matters.catalogue.search')}
        value={searchText}
        onChange={setSearchText}
      />
      {!isSearching && (
        <Rows>
          <Row
            icon="clipboard-text-clock-outline"
            tone="info"
            title={t('matters.list.title')}
            caption={t('matters.list.help')}
            onPress={() => router.open(MY_APPLICATIONS)}
          />
        </Rows>
      )}
      {!isSearching && query.data && (
        <FilterStrip>
          <Choices
            label={t('matters.catalogue.department')}
            options={[
              {value: undefined, label: t('common.all')},
              ...query.data.departments.map(({id, name}) => ({
                value: id,
                label: name,
              })),
            ]}
            value={departmentId}
            onChange={setDepartmentId}
          />
        </FilterStrip>
      )}
    </>
  );

  return (
    <Screen title={t('matters.catalogue.title')}>
      <QueryList
        query={query}
        items={query.data?.matters}
        header={header}
        getSection={
          isSearching ? undefined : matter => ({title: matter.department})
        }
        empty={{
          icon: 'file-search-outline',
          title: t('matters.catalogue.noMatch'),
          text: t('matters.catalogue.noMatchHelp'),
          action: {
            kind: 'secondary',
            label: t('matters.catalogue.showAll'),
            onPress: () => {
              setSearchText('');
              setDepartmentId(undefined);
            },
          },
        }}>
        {matter => <MatterRow matter={matter} showDepartment={isSearching} />}
      </QueryList>
    </Screen>
  );
};

export default ServiceCatalogueScreen;
