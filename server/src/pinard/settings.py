"""Configuration, read from the environment or from `.env`."""

from typing import Literal

from pydantic import DirectoryPath, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of commands that only open the database."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgresql://")


class Settings(DatabaseSettings):
    token_secret: SecretStr = Field(min_length=32)
    smtp_host: str
    smtp_port: int
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_from: str
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    public_url: str | None = None
    web_directory: DirectoryPath | None = None

    @field_validator("token_secret")
    @classmethod
    def reject_placeholder_secret(cls, secret: SecretStr) -> SecretStr:
        if len(set(secret.get_secret_value())) < 8:
            raise ValueError("has fewer than 8 distinct characters; use `openssl rand -hex 32`")
        return secret
