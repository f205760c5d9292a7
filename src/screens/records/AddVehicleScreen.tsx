import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  findProvinceByIdNumber,
  findProvinceByPlate,
  type Province,
} from '../../../domain/records/provinces';
import {newVehicle} from '../../../domain/records/schemas';
import {normalizePlate, prefixProvince} from '../../../domain/records/vehicles';
import AppText from '../../components/AppText';
import BadgeCard from '../../components/BadgeCard';
import Button from '../../components/Button';
import {ErrorBanner} from '../../components/errorStates';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import {useDiscardConfirmation} from '../../components/useDiscardConfirmation';
import {useAddVehicle} from '../../network/records';
import {useRouter} from '../../routes/useRouter';
import {useAppSelector} from '../../shared/redux/hooks';
import {useSchemaForm} from '../../shared/utils/useSchemaForm';
import ProvincePicker from './ProvincePicker';

const vehicleForm = z
  .object({province: z.string(), plate: z.string(), vinLast6: z.string()})
  .transform(({province, plate, vinLast6}) => ({
    plate: prefixProvince(plate, province),
    vinLast6,
  }))
  .pipe(newVehicle);

const AddVehicleScreen = () => {
  const {t} = useTranslation();
  const router = useRouter();
  const defaultProvince = useAppSelector(state =>
    findProvinceByIdNumber(state.resident.user?.idNumberMasked ?? ''),
  );
  const {control, handleSubmit, setValue} = useSchemaForm(vehicleForm, {
    province: defaultProvince?.abbreviation ?? '',
    plate: '',
    vinLast6: '',
  });
  const [province, plate, vinLast6] = useWatch({
    control,
    name: ['province', 'plate', 'vinLast6'],
  });
  const addVehicle = useAddVehicle();
  const {discardDialog, leaveWithoutConfirmation} = useDiscardConfirmation(
    plate !== '' || vinLast6 !== '',
  );

  // A pasted plate includes its province, which takes precedence until another is selected.
  const typedProvince = findProvinceByPlate(normalizePlate(plate));
  const selectProvince = ({abbreviation}: Province) => {
    setValue('province', abbreviation);
    setValue('plate', typedProvince ? normalizePlate(plate).slice(1) : plate, {
      shouldValidate: true,
    });
  };

  const saveVehicle = handleSubmit(vehicle =>
    addVehicle.mutate(vehicle, {
      onSuccess: () => leaveWithoutConfirmation(router.back),
    }),
  );

  return (
    <Screen
      title={t('records.vehicles.add')}
      footer={
        <>
          <ErrorBanner error={addVehicle.error} onRetry={saveVehicle} />
          <Button
            label={t('common.save')}
            busy={addVehicle.isPending}
            onPress={saveVehicle}
          />
        </>
      }>
      <Page>
        <BadgeCard icon="car-outline">
          <ProvincePicker
            value={typedProvince ?? findProvinceByPlate(province)}
            onChange={selectProvince}
          />
          <TextField
            control={control}
            name="plate"
            label={t('records.vehicles.plate')}
            hint={t('records.vehicles.plateHint')}
            autoCapitalize="characters"
          />
          <TextField
            control={control}
            name="vinLast6"
            label={t('records.vehicles.vin')}
            hint={t('records.vehicles.vinHint')}
            autoCapitalize="characters"
            keyboardType="ascii-capable"
            completeAt={6}
            onSubmitEditing={() => saveVehicle()}
          />
        </BadgeCard>
        <AppText kind="caption">{t('records.vehicles.verification')}</AppText>
      </Page>
      {discardDialog}
    </Screen>
  );
};

export default AddVehicleScreen;
