/** Limits that several features share. A feature's own limits sit beside its schemas. */
export const LIMITS = {
  bodyBytes: 64 * 1024,
  bodyDepth: 8,
  photoBytes: 12 * 1024 * 1024,
  photoInputPixels: 50_000_000,
  photoEdge: 1600,
  thumbnailEdge: 400,
  pageSize: 20,
  maxPageSize: 100,
  searchLength: 100,
  urlLength: 500,
  radiusKm: 25,
  maxRadiusKm: 100,
};
