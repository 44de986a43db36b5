"""Client for the authentication API (MOSIP IDA) of Fayda, Ethiopia's national ID."""
