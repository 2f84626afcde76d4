import { Notice } from '../ui';

/** Replaces the actions on a subject that the reviewer is a party to. `title` says how. */
export const ConflictNotice = ({ title }) => (
  <Notice icon="hand-left" title={title} message="Someone else on the team has to decide." />
);
