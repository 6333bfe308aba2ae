/** Something that the technician asked for and that was not done, with a message to show them. */
export class Refusal extends Error {
  constructor(
    message: string,
    /** The input to show the message beside, where one is at fault. */
    readonly field?: string,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
