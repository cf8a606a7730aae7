export const discussion = {
  message: "Your message",
  length: "{{length, number}} of {{max, number}} characters",
  post: "Post",
  empty: {
    title: "No posts yet",
    message: "Ask a question or share an idea. Everyone in this pool can read it.",
  },
  delete: {
    action: "Delete the post by {{name}}",
    title: "Delete this post?",
    own: "It disappears for everyone and cannot be brought back.",
    others: "What {{name}} wrote disappears for everyone and cannot be brought back.",
    confirm: "Delete",
  },
};
