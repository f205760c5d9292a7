import type {PropsWithChildren} from 'react';
import type {ColorName} from '../styles/theme';
import AppText from './AppText';
import BadgeCard from './BadgeCard';
import Button, {type ButtonProps} from './Button';
import type {IconName} from './Icon';
import {useAnnouncement} from './useAnnouncement';

export interface StateCardProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  text?: string;
  /** The next step. */
  action?: ButtonProps;
}

/** An empty list, a failure or a result: what has happened and what to do next. */
const StateCard = ({
  icon,
  color,
  title,
  text,
  action,
  children,
}: PropsWithChildren<StateCardProps>) => {
  useAnnouncement(title);
  return (
    <BadgeCard icon={icon} color={color}>
      <AppText role="status" kind="heading" align="center">
        {title}
      </AppText>
      {text ? (
        <AppText color="secondary" align="center">
          {text}
        </AppText>
      ) : null}
      {children}
      {action && <Button {...action} />}
    </BadgeCard>
  );
};

export default StateCard;
