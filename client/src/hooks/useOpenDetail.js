import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export default function useOpenDetail() {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => navigation.dispatch(StackActions.push('Detail', { id })),
    [navigation],
  );
}
