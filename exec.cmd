@rem The npm scripts say `exec` so that signals reach the server. Windows has no such command.
@%*
