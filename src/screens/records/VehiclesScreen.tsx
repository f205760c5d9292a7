import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/records/schemas';
import {formatPlate, MAX_VEHICLES} from '../../../domain/records/vehicles';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Chip from '../../components/Chip';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import {getVisibleData} from '../../components/queryStates';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {
  useRemoveVehicle,
  useVehicles,
  useViolationReport,
} from '../../network/records';
import {ADD_VEHICLE, VIOLATIONS} from '../../routes/records';
import {useRouter} from '../../routes/useRouter';
import {useRecordText} from './useRecordText';

const VehiclesScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const {describeViolations} = useRecordText();
  const query = useVehicles();
  const report = getVisibleData(useViolationReport());
  const removeVehicle = useRemoveVehicle();
  const [vehicleToRemove, setVehicleToRemove] = useState<Vehicle>();

  const vehicleCount = query.data?.length ?? 0;
  const isAtLimit = vehicleCount >= MAX_VEHICLES;
  const addAction = {
    label: t('records.vehicles.add'),
    onPress: () => router.open(ADD_VEHICLE),
  };

  const renderVehicle = (vehicle: Vehicle) => {
    const plate = formatPlate(vehicle.plate);
    const violations = report?.items.find(
      ({vehicleId}) => vehicleId === vehicle.id,
    );
    return (
      <Row
        icon="car-outline"
        title={plate}
        caption={t('records.vehicles.vinEnding', {vinLast6: vehicle.vinLast6})}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="bad"
            label={t('common.removeNamed', {name: plate})}
            onPress={() => setVehicleToRemove(vehicle)}
          />
        }>
        {violations && <Chip {...describeViolations([violations])} />}
      </Row>
    );
  };

  return (
    <Screen
      title={t('records.vehicles.title')}
      footer={
        vehicleCount > 0 && (
          <ButtonRow>
            <Button
              kind="secondary"
              label={t('records.vehicles.seeViolations')}
              onPress={() => router.backTo(VIOLATIONS)}
            />
            <Button {...addAction} disabled={isAtLimit} />
          </ButtonRow>
        )
      }>
      <QueryList
        query={query}
        items={query.data}
        header={
          isAtLimit && (
            <Banner
              tone="info"
              text={t('records.vehicles.limitReached', {max: MAX_VEHICLES})}
            />
          )
        }
        empty={{
          icon: 'car-outline',
          title: t('records.vehicles.empty'),
          text: t('records.vehicles.emptyHelp'),
          action: addAction,
        }}>
        {renderVehicle}
      </QueryList>
      {vehicleToRemove && (
        <ConfirmDialog
          title={t('common.removeQuestion', {
            name: formatPlate(vehicleToRemove.plate),
          })}
          text={t('records.vehicles.removeEffect')}
          confirmLabel={t('common.remove')}
          onConfirm={() => removeVehicle.mutateAsync({id: vehicleToRemove.id})}
          onClose={() => setVehicleToRemove(undefined)}
        />
      )}
    </Screen>
  );
};

export default VehiclesScreen;
