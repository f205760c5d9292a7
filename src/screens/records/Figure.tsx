import AppText from '../../components/AppText';
import {useCardWidthInEms} from './useCardWidthInEms';

const DIGIT_WIDTH_IN_EMS = 0.58;
const KINDS_BY_SIZE = ['figure', 'title'] as const;

/** Uses the largest text kind that fits on one line, because an amount that wraps can be misread. */
const Figure = ({text, align}: {text: string; align?: 'center'}) => {
  const getWidthInEms = useCardWidthInEms();
  const fittingKind = KINDS_BY_SIZE.find(
    kind => text.length * DIGIT_WIDTH_IN_EMS <= getWidthInEms(kind),
  );
  return (
    <AppText kind={fittingKind ?? 'heading'} align={align}>
      {text}
    </AppText>
  );
};

export default Figure;
