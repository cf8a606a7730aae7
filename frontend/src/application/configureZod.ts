import { z } from "zod";

// Zod tries `new Function` as soon as a schema is made, which the content security policy forbids.
z.config({ jitless: true });
