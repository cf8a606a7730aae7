const PHOTO_PATH = /\/photos\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\?|$)/;

/** The part of a photo's link that stays the same when its signature is renewed. */
export const photoIdOf = (photoUrl: string) => PHOTO_PATH.exec(photoUrl)?.[1];

export const thumbnailUrl = (photoUrl: string) => `${photoUrl}&size=thumbnail`;
