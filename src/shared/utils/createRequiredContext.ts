import {createContext, useContext} from 'react';

/** A context with no sensible default, and the hook that reads it. */
export const createRequiredContext = <Value>(name: string) => {
  const Context = createContext<Value | undefined>(undefined);
  const useRequiredContext = (): Value => {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`${name} was not handed to <App>`);
    }
    return value;
  };
  return [Context, useRequiredContext] as const;
};
