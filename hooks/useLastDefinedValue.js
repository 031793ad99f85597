// Returns `value`, or its previous value once it becomes undefined.
import { useState } from 'react';

export function useLastDefinedValue(value) {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
