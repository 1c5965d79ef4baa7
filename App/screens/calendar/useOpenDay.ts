import { useNavigation } from '@react-navigation/native';

import { toIsoDate, type CivilDay } from '@domain/panchang/civilDay';

export function useOpenDay(): (day: CivilDay) => void {
  const navigation = useNavigation();
  return (day) => navigation.navigate('CalendarDay', { date: toIsoDate(day) });
}
