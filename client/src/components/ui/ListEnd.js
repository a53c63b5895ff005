import PropTypes from 'prop-types';
import Button from './Button';

/** Shows that a list goes on. `nextPage` is from `useNextPage`. */
export default function ListEnd({ nextPage }) {
  if (!nextPage) return null;
  const { isLoading, hasFailed, load } = nextPage;
  const offer = hasFailed ? "We couldn't load more. Try again" : 'Show more';
  return (
    <Button
      className="m-4 mt-0"
      variant="plain"
      label={isLoading ? 'Loading…' : offer}
      isBusy={isLoading}
      onPress={load}
    />
  );
}

ListEnd.propTypes = { nextPage: PropTypes.object };
