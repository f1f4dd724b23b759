/**
 * An error whose message is written for the user. A command prints it without a stack, and a server
 * answers it as `{ message }` with the status.
 */
export class Refusal extends Error {
  constructor(message, status = 400) {
    super(message);
    this.status = status;
  }
}
