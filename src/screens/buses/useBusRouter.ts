import type {StopIdentity, StopLine} from '../../../domain/buses/schemas';
import {BUS_LINE, BUS_STOP} from '../../routes/buses';
import {useRouter} from '../../routes/useRouter';

export const useBusRouter = () => {
  const router = useRouter();
  return {
    openStop: ({id, name}: StopIdentity) => router.open(BUS_STOP, {id, name}),
    openLine: (id: string) => router.open(BUS_LINE, {id}),
    openLineAtStop: ({lineId, directionIndex}: StopLine, stopId: string) =>
      router.open(BUS_LINE, {id: lineId, directionIndex, stopId}),
  };
};
