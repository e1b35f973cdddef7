/** A reason not to run that the operator can fix: commands print its message, without a stack. */
export class Refusal extends Error {
  name = 'Refusal';
}
