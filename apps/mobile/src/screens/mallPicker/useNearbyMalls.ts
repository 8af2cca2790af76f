import type { ListedMall } from '@pasyal/core/contracts/malls';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useListMallsQuery } from '../../api/malls';
import type { QueryResult } from '../../components/QueryView';
import type { LocationResult } from '../../services/Services';

interface NearbyMalls {
  query: QueryResult<ListedMall[]>;
  location: LocationResult | undefined;
}

/** Lists the malls by name at once, and by distance when the phone's location is known. */
export function useNearbyMalls(location: LocationResult | undefined): NearbyMalls {
  const queryByName = useListMallsQuery({});
  const queryByDistance = useListMallsQuery(
    location?.status === 'granted' ? location.coordinates : skipToken,
  );
  if (queryByDistance.currentData) return { query: queryByDistance, location };
  if (queryByDistance.isError) return { query: queryByName, location: { status: 'unavailable' } };
  return { query: queryByName, location: location?.status === 'granted' ? undefined : location };
}
