import { useEffect, useState } from 'react';
import type { Coordinates } from '../../domain/geo';
import { findArea } from '../../store/actions/areas';
import { useDiary } from '../../store/DiaryContext';

/** The area that saving would look up for `location`, or null while it is unknown. */
export function useAreaPreview(location: Coordinates | null): string | null {
  const diary = useDiary();
  const [lookup, setLookup] = useState<{
    location: Coordinates;
    areaName: string | null;
  } | null>(null);

  useEffect(() => {
    if (!location) {
      return;
    }
    let isCurrent = true;
    void findArea(diary, { areaName: null, location }).then(areaName => {
      if (isCurrent) {
        setLookup({ location, areaName });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [diary, location]);

  return lookup?.location === location ? lookup.areaName : null;
}
