import { isToday } from 'date-fns/isToday';
import { useState } from 'react';

import { useOnForeground } from './useOnForeground';

/** @returns {Date} today; updated when the app resumes on a later day */
export function useToday() {
  const [today, setToday] = useState(() => new Date());
  useOnForeground(() => setToday(date => (isToday(date) ? date : new Date())));
  return today;
}
