import {formatLineName} from '../../../domain/buses/lineName';
import Row from '../../components/Row';
import {useLanguage} from '../../language/useLanguage';
import {useTheme} from '../../styles/ThemeProvider';
import LineBadge from './LineBadge';

interface Props {
  line: string;
  title: string;
  caption?: string;
  onPress?(): void;
}

/** A row with the line's badge. With large text the line's name precedes `title` instead. */
const LineRow = ({line, title, ...rowProps}: Props) => {
  const language = useLanguage();
  return useTheme().isCompact ? (
    <Row {...rowProps} title={`${formatLineName(line, language)}\n${title}`} />
  ) : (
    <Row {...rowProps} leading={<LineBadge line={line} />} title={title} />
  );
};

export default LineRow;
