import { isToday } from 'date-fns/isToday';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** @returns {Date} today; updated when the app resumes on a later day */
export function useToday() {
  const [today, setToday] = useState(() => new Date());
  useEffect(() => {
    const listener = AppState.addEventListener('change', () =>
      setToday(date => (isToday(date) ? date : new Date()))
    );
    return () => listener.remove();
  }, []);
  return today;
}
