import {useEffect, useState} from 'react';
import {MINUTE} from '../../../domain/time';
import {useAppSelector} from '../redux/hooks';

/** The time by the server's clock, renewed at the given interval. */
export const useNow = (interval = MINUTE / 4): Date => {
  const offset = useAppSelector(state => state.clock.offset);
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return new Date(phoneTime + offset);
};
