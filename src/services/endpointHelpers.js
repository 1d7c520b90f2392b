export const LIST_ID = "LIST";

export function getRecordTags(type, records) {
  return records.map(({ id }) => ({ type, id }));
}

export function getListTags(type, records) {
  return [{ type, id: LIST_ID }, ...getRecordTags(type, records)];
}

export function flattenPages({ pages }) {
  // A record that changes between two page requests can be on both pages.
  const records = pages.flatMap((page) => page.results);
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

function addCursor(request, cursor) {
  return { ...request, params: { ...request.params, cursor: cursor ?? undefined } };
}

/** Defines an infinite query that loads a list route one page at a time. */
export function definePagedList({ getRequest, getTags }) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => addCursor(getRequest(queryArg), pageParam),
    providesTags: (data, _error, arg) => getTags(data ? flattenPages(data) : [], arg),
  };
}

/** Defines a query that loads every page of a list route into one array. */
export function defineCompleteList({ getRequest, getTags }) {
  return {
    async queryFn(arg, _queryApi, _extraOptions, sendRequest) {
      const records = [];
      let cursor = null;
      do {
        const { data, error } = await sendRequest(addCursor(getRequest(arg), cursor));
        if (error) return { error };
        records.push(...data.results);
        cursor = data.nextCursor;
      } while (cursor);
      return { data: records };
    },
    providesTags: (records, _error, arg) => getTags(records ?? [], arg),
  };
}
