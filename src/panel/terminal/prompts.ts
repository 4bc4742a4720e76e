const secretWord =
  /pass ?(word|phrase|code|wort)|passwd|mot de passe|verification code|\b(PIN|token|secret|(api|access) key)\b|令牌|密钥|密码|密碼|口令/i;
const question = /[:：?？>]$|^(please )?(re-?)?(enter|type)\b|^请?输入/i;
/** `root@shop:~#` or `[root@shop ~]#`, perhaps after a virtual environment's name, with nothing typed. */
const emptyShellPrompt = /^(?:\(\S+\) )?\[?([\w.-]+@[\w.-]+)(?::[~/][^#$]*| [^#$]+\])[#$]$/;

export const asksForSecret = (line: string) => secretWord.test(line) && question.test(line.trim());

/** The `user@host` whose shell waits for a command on this line; undefined for any other line. */
export const promptOwner = (line: string) => emptyShellPrompt.exec(line.trim())?.[1];
