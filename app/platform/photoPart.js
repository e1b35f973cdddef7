/** A local photo in the shape that FormData takes. */
export const photoPart = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
