import { use, type Context } from 'react';

export function useRequired<T>(context: Context<T | null>): T {
  const value = use(context);
  if (value === null) throw new Error('This component is rendered outside its provider.');
  return value;
}
