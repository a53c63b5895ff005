import PropTypes from 'prop-types';

export const cardShape = PropTypes.object;
export const clockShape = PropTypes.shape({
  now: PropTypes.number.isRequired,
  markZone: PropTypes.bool,
});
