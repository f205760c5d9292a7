import {useTranslation} from 'react-i18next';
import {getYear} from '../../../domain/records/months';
import {sumAmountsByYear} from '../../../domain/records/totals';
import AppText from '../../components/AppText';
import QueryList from '../../components/QueryList';
import {getVisibleData} from '../../components/queryStates';
import Row from '../../components/Row';
import {useDateFormat} from '../../language/useLanguage';
import {useProvidentFund} from '../../network/records';
import type {FUND_ACCOUNT} from '../../routes/records';
import type {ScreenProps} from '../../routes/route';
import HeadlineCard from './HeadlineCard';
import RecordScreen from './RecordScreen';
import {useAmounts} from './useAmounts';
import {useRecordText} from './useRecordText';

const FundAccountScreen = ({route}: ScreenProps<typeof FUND_ACCOUNT>) => {
  const {t} = useTranslation();
  const formatDate = useDateFormat();
  const {formatAmount, formatDeposit} = useAmounts();
  const {describeYear} = useRecordText();
  const query = useProvidentFund();
  const fund = getVisibleData(query);
  const account = fund?.accounts.find(({id}) => id === route.params.id);
  // A month can have several deposits, so the month alone is not a unique key.
  const deposits = (account?.deposits ?? []).map((deposit, index) => ({
    ...deposit,
    id: String(index),
  }));
  const yearTotals = sumAmountsByYear(deposits);

  return (
    <RecordScreen
      title={t('records.fund.deposits')}
      isRestoring={query.isRestoring}>
      <QueryList
        query={query}
        items={deposits}
        errorText={t('records.fund.unavailable')}
        header={
          fund &&
          account && (
            <HeadlineCard
              label={t('records.fund.employerBalance', {
                employer: account.employer,
              })}
              figure={formatAmount(account.balanceFen)}
              asOf={fund.asOf}
            />
          )
        }
        getSection={({month}) => describeYear(getYear(month), yearTotals)}
        empty={{
          icon: 'home-city-outline',
          title: t('records.fund.empty'),
          text: t('records.fund.emptyHelp'),
        }}>
        {({month, amountFen}) => (
          <Row
            title={formatDate(month, 'month')}
            trailing={<AppText>{formatDeposit(amountFen)}</AppText>}
          />
        )}
      </QueryList>
    </RecordScreen>
  );
};

export default FundAccountScreen;
