import { errorReply, type ErrorReply } from "@rainpot/contract/core";
import { isAxiosError } from "axios";
import { i18n } from "../i18n/i18n";

/** A failed request, worded for the user. Its status is null when no reply came. */
export type ApiError = ErrorReply["error"] & { status: number | null };

const isApiError = (error: unknown): error is ApiError =>
  typeof error === "object" && error !== null && "status" in error && "code" in error;

const ownError = (status: number, code: "internal_error" | "request_too_large"): ApiError => ({
  status,
  code,
  message: i18n.t(code, { ns: "errors" }),
});

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return isApiError(error) ? error : ownError(500, "internal_error");
  const { response } = error;
  const refusal = errorReply.safeParse(response?.data).data?.error;
  if (response && refusal) return { status: response.status, ...refusal };
  // A reply without our envelope comes from a proxy in front of the server.
  if (!response || response.status > 500) {
    return { status: null, code: "no_reply", message: i18n.t("connection.noReply") };
  }
  return ownError(
    response.status,
    response.status === 413 ? "request_too_large" : "internal_error",
  );
}

export const isOutage = ({ status, code }: ApiError) =>
  status === null || code === "temporarily_unavailable";
