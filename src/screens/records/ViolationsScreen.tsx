import {useTranslation} from 'react-i18next';
import type {
  VehicleViolations,
  Violation,
  ViolationReport,
} from '../../../domain/records/schemas';
import {sumUnhandledViolations} from '../../../domain/records/totals';
import {formatPlate} from '../../../domain/records/vehicles';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Inset from '../../components/Inset';
import LabeledValue from '../../components/LabeledValue';
import QueryList from '../../components/QueryList';
import {getVisibleData} from '../../components/queryStates';
import Row from '../../components/Row';
import {useViolationReport} from '../../network/records';
import {ADD_VEHICLE, VEHICLES} from '../../routes/records';
import {useRouter} from '../../routes/useRouter';
import {joinCaption} from '../../shared/utils/joinCaption';
import HeadlineCard from './HeadlineCard';
import RecordScreen from './RecordScreen';
import {useAmounts} from './useAmounts';
import {useRecordText} from './useRecordText';
import ViolationRow from './ViolationRow';

interface ListItem {
  id: string;
  vehicle: VehicleViolations;
  /** Undefined in the status row of a vehicle that has no violations to list. */
  violation?: Violation;
}

const toListItems = (vehicle: VehicleViolations): ListItem[] =>
  vehicle.violations?.length
    ? vehicle.violations.map(violation => ({
        id: `${vehicle.vehicleId}:${violation.id}`,
        vehicle,
        violation,
      }))
    : [{id: vehicle.vehicleId, vehicle}];

const sortByUnhandledCount = (vehicles: VehicleViolations[]) =>
  [...vehicles].sort(
    (a, b) =>
      sumUnhandledViolations([b]).count - sumUnhandledViolations([a]).count,
  );

const TotalsCard = ({report}: {report: ViolationReport}) => {
  const {t} = useTranslation();
  const {formatAmount} = useAmounts();
  const {describeViolations} = useRecordText();
  const {count, fineFen, points} = sumUnhandledViolations(report.items);
  return (
    <HeadlineCard
      label={t('records.violations.allVehicles')}
      figure={describeViolations(report.items).label}
      asOf={report.asOf}>
      {count > 0 && (
        <>
          <LabeledValue
            label={t('records.violations.finesDue')}
            value={formatAmount(fineFen)}
          />
          <LabeledValue
            label={t('records.violations.pointsDue')}
            value={t('records.violations.points', {count: points})}
          />
          <Inset>
            <AppText kind="caption" color="action">
              {t('records.violations.howToHandle')}
            </AppText>
          </Inset>
        </>
      )}
    </HeadlineCard>
  );
};

const ViolationsScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const {formatAmount} = useAmounts();
  const query = useViolationReport();
  const report = getVisibleData(query);
  const hasNoVehicles = report?.items.length === 0;

  const describeVehicle = ({vehicle}: ListItem) => {
    const {count, fineFen, points} = sumUnhandledViolations([vehicle]);
    const totals = joinCaption(
      t('records.violations.due', {amount: formatAmount(fineFen)}),
      t('records.violations.points', {count: points}),
    );
    return {
      title: formatPlate(vehicle.plate),
      note: count > 0 ? totals : undefined,
    };
  };

  const renderItem = ({vehicle, violation}: ListItem) => {
    if (violation) {
      return <ViolationRow violation={violation} />;
    }
    return vehicle.violations ? (
      <Row icon="check" tone="good" title={t('records.violations.none')} />
    ) : (
      <Row
        icon="alert-outline"
        tone="warning"
        title={t('records.violations.mismatch')}
        caption={t('records.violations.mismatchHelp')}
      />
    );
  };

  return (
    <RecordScreen
      title={t('records.violations.title')}
      isRestoring={query.isRestoring}
      footer={
        !hasNoVehicles && (
          <Button
            kind="secondary"
            label={t('records.vehicles.manage')}
            onPress={() => router.open(VEHICLES)}
          />
        )
      }>
      <QueryList
        query={query}
        items={
          report && sortByUnhandledCount(report.items).flatMap(toListItems)
        }
        errorText={t('records.violations.unavailable')}
        header={report && !hasNoVehicles && <TotalsCard report={report} />}
        getSection={describeVehicle}
        empty={{
          icon: 'car-outline',
          title: t('records.vehicles.empty'),
          text: t('records.vehicles.emptyHelp'),
          action: {
            label: t('records.vehicles.add'),
            onPress: () => router.open(ADD_VEHICLE),
          },
        }}>
        {renderItem}
      </QueryList>
    </RecordScreen>
  );
};

export default ViolationsScreen;
