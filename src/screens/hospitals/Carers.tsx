import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Carer} from '../../../domain/hospitals/schemas';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import {ErrorBanner} from '../../components/errorStates';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import {useAllowCarer, useBlockCarer} from '../../network/patients';

const Carers = ({carers}: {carers: Carer[]}) => {
  const {t} = useTranslation();
  const block = useBlockCarer();
  const allow = useAllowCarer();
  const [leaving, setLeaving] = useState<Carer>();
  return (
    <>
      <SectionTitle title={t('hospitals.carers.title')} />
      <Rows>
        {carers.map(carer => (
          <Row
            key={carer.id}
            title={carer.nameMasked}
            caption={carer.phoneMasked}
            trailing={
              carer.blocked ? (
                <Button
                  kind="secondary"
                  label={t('hospitals.carers.allow')}
                  onPress={() => allow.mutate({id: carer.id})}
                />
              ) : (
                <Button
                  kind="danger"
                  label={t('hospitals.carers.leave')}
                  onPress={() => setLeaving(carer)}
                />
              )
            }
          />
        ))}
      </Rows>
      {allow.isError && (
        <ErrorBanner
          error={allow.error}
          onRetry={() => allow.mutate(allow.variables)}
        />
      )}
      {leaving && (
        <ConfirmDialog
          title={t('hospitals.carers.leaveQuestion')}
          text={t('hospitals.carers.leaveEffect')}
          confirmLabel={t('hospitals.carers.leave')}
          onConfirm={() => block.mutateAsync({id: leaving.id})}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
};

export default Carers;
