import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { allDataDeleted, itemDeleted, recordsLoaded } from './actions';
import type { RecordsByTable } from './persistence/tables';

interface ItemRecord {
  /** Must equal `itemId` or start with `<itemId>/`, so that the record is loaded with its item. */
  id: string;
  itemId: string;
}

/** Creates a slice of records that belong to an item and are deleted with it. */
function createItemRecordSlice<Name extends string, Entity extends ItemRecord>(
  name: Name,
  getLoadedRecords: (records: RecordsByTable) => Entity[] | undefined,
) {
  type State = EntityState<Entity, string>;
  const adapter = createEntityAdapter<Entity>();
  const { selectAll } = adapter.getSelectors();
  const filterByItemId = (records: Entity[], itemId: string) =>
    records.filter(record => record.itemId === itemId);

  // The casts are needed because TypeScript cannot resolve Immer's `Draft` of a generic type.
  return createSlice({
    name,
    initialState: adapter.getInitialState() as State,
    reducers: {
      saved: (state, { payload }: PayloadAction<Entity>) => adapter.setOne(state as State, payload),
      deleted: (state, { payload: id }: PayloadAction<string>) =>
        adapter.removeOne(state as State, id),
    },
    extraReducers: builder =>
      builder
        .addCase(recordsLoaded, (state, { payload }) =>
          adapter.addMany(state as State, getLoadedRecords(payload.records) ?? []),
        )
        .addCase(itemDeleted, (state, { payload }) => {
          const records = filterByItemId(selectAll(state as State), payload.item.id);
          const recordIds = records.map(record => record.id);
          return adapter.removeMany(state as State, recordIds);
        })
        .addCase(allDataDeleted, state => adapter.removeAll(state as State)),
    selectors: {
      selectById: (state: State, id: string): Entity | undefined => state.entities[id],
      selectByItemId: createSelector(
        [selectAll, (_state: State, itemId: string) => itemId],
        filterByItemId,
      ),
    },
  });
}

export const listingsSlice = createItemRecordSlice('listings', records => records.listings);
export const { saved: listingSaved, deleted: listingDeleted } = listingsSlice.actions;
export const { selectByItemId: selectItemListings } = listingsSlice.selectors;

export const rankingsSlice = createItemRecordSlice('rankings', records => records.rankings);
export const { saved: rankingSaved } = rankingsSlice.actions;
export const { selectById: selectItemRanking } = rankingsSlice.selectors;

export const reportsSlice = createItemRecordSlice('reports', records => records.reports);
export const { saved: reportSaved } = reportsSlice.actions;
export const { selectById: selectReportById, selectByItemId: selectItemReports } =
  reportsSlice.selectors;
