import type { Job } from "../../shared/jobs/job";
import { mailInvite } from "./inviteMail";

const forgetUnusedAddresses: Job = {
  name: "forget_unused_addresses",
  schedule: "41 3 * * *",
  async run({ db }) {
    await db.run(
      `UPDATE invites i SET email = NULL FROM pools p
       WHERE i.email IS NOT NULL AND p.id = i.pool_id AND p.status <> 'forming'`,
    );
  },
};

export const rosterJobs: Job[] = [mailInvite, forgetUnusedAddresses];
