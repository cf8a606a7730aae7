import { availableParallelism } from "node:os";
import { limitAsync } from "es-toolkit";

const AT_ONCE = Math.ceil(availableParallelism() / 4);

/** Holds one kind of work to a quarter of the cores, so that a burst of it leaves reads quick. */
export const heavyWork = <Input extends unknown[], Result>(
  work: (...input: Input) => Promise<Result>,
) => limitAsync(work, AT_ONCE);
