import { querySearched, searchSlice } from './searchSlice';
import { signedOut } from './sessionSlice';

function reduceQueries(recentQueries, action) {
  return searchSlice.reducer({ recentQueries }, action).recentQueries;
}

it('moves a query repeated in another case to the front', () => {
  expect(reduceQueries(['sisig', 'ube'], querySearched('Ube'))).toEqual(['Ube', 'sisig']);
});

it('drops the oldest of more than eight queries', () => {
  expect(reduceQueries([...'87654321'], querySearched('9'))).toEqual([...'98765432']);
});

it('clears the queries on sign-out', () => {
  expect(reduceQueries(['sisig'], signedOut('requested'))).toEqual([]);
});
