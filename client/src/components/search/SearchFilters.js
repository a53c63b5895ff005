import { dayOf, isoDay } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { useSearch } from '../../hooks/useDiscovery';
import useSearchQuery from '../../hooks/useSearchQuery';
import useTimeFilterRefresh from '../../hooks/useTimeFilterRefresh';
import { useSearchStore } from '../../stores/searchStore';
import { clockShape } from '../../utils/shapes';
import FilterChips from './FilterChips';
import FilterSheet from './FilterSheet';

/** The chips and sheet for the filters that Search and the map share. `children` lead the chips. */
export default function SearchFilters({ clock, children }) {
  const { filters, setFilters } = useSearchStore();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const query = useSearchQuery();
  const countsQuery = useMemo(
    () => ({ ...query, dateCounts: true, limit: 1, similar: false }),
    [query],
  );
  const { firstPage } = useSearch(countsQuery, clock.now, isSheetOpen);
  useTimeFilterRefresh(clock.now);
  return (
    <>
      <FilterChips filters={filters} onChange={setFilters} onOpenSheet={() => setSheetOpen(true)}>
        {children}
      </FilterChips>
      <FilterSheet
        today={isoDay(dayOf(clock.now))}
        isOpen={isSheetOpen}
        filters={filters}
        results={firstPage}
        onChange={setFilters}
        onClose={() => setSheetOpen(false)}
      />
    </>
  );
}

SearchFilters.propTypes = { clock: clockShape.isRequired, children: PropTypes.node };
