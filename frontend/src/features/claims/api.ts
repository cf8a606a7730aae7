import { claimEndpoints } from "@rainpot/contract/claims";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, pagedQuery, query } from "../../shared/api/endpoints";
import { ofPool, tags } from "../../shared/api/tags";

const poolOfClaim = (_args: unknown, claim?: { poolId: string } | null) => [
  tags.pool(claim?.poolId),
];

export const {
  useListClaimsInfiniteQuery,
  useListJuryDutiesInfiniteQuery,
  useGetClaimOptionsQuery,
  useGetClaimQuery,
  useFileClaimMutation,
  useWithdrawClaimMutation,
  useAppealClaimMutation,
  useAddCaseStatementMutation,
  useCastVoteMutation,
  useAskQuestionMutation,
  useStandAsideMutation,
  useDecideClaimMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listClaims: pagedQuery(build, claimEndpoints.listClaims, ofPool),
    listJuryDuties: pagedQuery(build, claimEndpoints.listJuryDuties, () => [tags.mine]),
    getClaimOptions: query(build, claimEndpoints.getClaimOptions, ofPool),
    getClaim: query(build, claimEndpoints.getClaim, poolOfClaim),
    fileClaim: mutation(build, claimEndpoints.fileClaim, ofPool),
    withdrawClaim: mutation(build, claimEndpoints.withdrawClaim, poolOfClaim),
    appealClaim: mutation(build, claimEndpoints.appealClaim, poolOfClaim),
    addCaseStatement: mutation(build, claimEndpoints.addCaseStatement, poolOfClaim),
    castVote: mutation(build, claimEndpoints.castVote, poolOfClaim),
    askQuestion: mutation(build, claimEndpoints.askQuestion, poolOfClaim),
    standAside: mutation(build, claimEndpoints.standAside, poolOfClaim),
    decideClaim: mutation(build, claimEndpoints.decideClaim, poolOfClaim),
  }),
});
