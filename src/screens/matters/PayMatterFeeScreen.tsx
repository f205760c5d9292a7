import PaymentFlow from '../../components/payment/PaymentFlow';
import {useApplication} from '../../network/applications';
import {APPLICATION, type PAY_MATTER_FEE} from '../../routes/matters';
import type {ScreenProps} from '../../routes/route';
import {useRouter} from '../../routes/useRouter';

const PayMatterFeeScreen = ({route}: ScreenProps<typeof PAY_MATTER_FEE>) => {
  const {id} = route.params;
  const router = useRouter();
  const {refetch} = useApplication(id);

  const showApplication = async () => {
    await refetch();
    router.backTo(APPLICATION, {id});
  };

  return (
    <PaymentFlow purpose="matter_fee" refId={id} onPaid={showApplication} />
  );
};

export default PayMatterFeeScreen;
