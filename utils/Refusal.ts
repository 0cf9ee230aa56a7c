/** An error whose message is written for the user and is shown as it stands. */
export class Refusal extends Error {
  override name = "Refusal";
}
