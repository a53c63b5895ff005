import { RAILS, weekendWindow } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { clockShape } from '../../utils/shapes';
import Rail from '../cards/Rail';

function FeedRails({ rails, clock, onOpen, onSeeAll }) {
  return Object.entries(RAILS).map(([name, { title, filters }]) => (
    <Rail
      key={name}
      title={title}
      cards={rails[name]}
      clock={clock}
      dateWindow={filters.date && weekendWindow(clock.now)}
      onOpen={onOpen}
      onSeeAll={() => onSeeAll(filters)}
    />
  ));
}

FeedRails.propTypes = {
  rails: PropTypes.object.isRequired,
  clock: clockShape.isRequired,
  onOpen: PropTypes.func.isRequired,
  onSeeAll: PropTypes.func.isRequired,
};

// Drawing them again for each further page of the list would stall scrolling.
export default memo(FeedRails);
