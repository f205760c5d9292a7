import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {searchHit, type SearchHit} from '../../../domain/home/schemas';
import type {IconName} from '../../components/Icon';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import SectionTitle from '../../components/SectionTitle';
import {BUS_LINE} from '../../routes/buses';
import {DEPARTMENTS, SLOT_PICKER} from '../../routes/hospitals';
import {MATTER} from '../../routes/matters';
import {useRouter} from '../../routes/useRouter';
import type {Tone} from '../../styles/theme';

const KIND_ICONS: Record<SearchHit['kind'], {icon: IconName; tone: Tone}> = {
  matter: {icon: 'file-document-outline', tone: 'action'},
  hospital: {icon: 'hospital-building', tone: 'bad'},
  doctor: {icon: 'stethoscope', tone: 'bad'},
  busLine: {icon: 'bus', tone: 'good'},
};

/** The server's hits, one section per kind. */
const HitResults = ({hits}: {hits: SearchHit[]}) => {
  const {t} = useTranslation();
  const router = useRouter();

  const openHit = ({kind, id, doctorId}: SearchHit) => {
    switch (kind) {
      case 'matter':
        return router.open(MATTER, {id});
      case 'hospital':
        return router.open(DEPARTMENTS, {hospitalId: id});
      case 'doctor':
        return router.open(SLOT_PICKER, {departmentId: id, doctorId});
      case 'busLine':
        return router.open(BUS_LINE, {id});
    }
  };

  return searchHit.shape.kind.options
    .filter(kind => hits.some(hit => hit.kind === kind))
    .map(kind => (
      <Fragment key={kind}>
        <SectionTitle title={t(`home.search.kinds.${kind}`)} />
        <Rows>
          {hits
            .filter(hit => hit.kind === kind)
            .map(hit => (
              <Row
                key={`${hit.id}:${hit.doctorId}`}
                {...KIND_ICONS[kind]}
                title={hit.title}
                caption={hit.subtitle}
                onPress={() => openHit(hit)}
              />
            ))}
        </Rows>
      </Fragment>
    ));
};

export default HitResults;
