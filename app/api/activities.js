import { request } from './client';
import { useAction, useItem, usePages } from './hooks';

export const activityPath = (id) => `/activities/${encodeURIComponent(id)}`;

export const useActivities = (filters, options) => usePages('/activities', filters, options);

export const useMyActivities = () => usePages('/me/activities');

export const useActivity = (id) => useItem(activityPath(id));

export const useCreateActivity = () =>
  useAction((data) => request('POST', '/activities', { data }));

/** Mutates with 'join', 'leave' or 'cancel'. */
export const useActivityStep = (id) =>
  useAction((step) => request('POST', `${activityPath(id)}/${step}`));

/** Mutates with `{ userId, answer }`, where the answer is 'approve' or 'decline'. */
export const useAnswerRequest = (id) =>
  useAction(({ userId, answer }) =>
    request('POST', `${activityPath(id)}/requests/${userId}/${answer}`)
  );
