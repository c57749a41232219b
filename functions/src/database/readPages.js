/**
 * Reads all results of a query, one page at a time.
 * @param {import('firebase-admin/firestore').Query} query
 * @param {number} pageSize
 * @yields {import('firebase-admin/firestore').QueryDocumentSnapshot[]} A page that is not empty.
 */
export async function* readPages(query, pageSize) {
  let pageQuery = query.limit(pageSize);
  while (pageQuery) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    pageQuery = docs.length === pageSize && pageQuery.startAfter(docs.at(-1));
  }
}
