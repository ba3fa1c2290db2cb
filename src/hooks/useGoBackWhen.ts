import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back once `isObsolete` is true and the calling screen has the focus. */
export function useGoBackWhen(isObsolete: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isObsolete && isFocused) {
      navigation.goBack();
    }
  }, [isObsolete, isFocused, navigation]);
}
