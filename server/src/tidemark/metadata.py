import importlib
import importlib.util
import pkgutil

from sqlalchemy import MetaData

import tidemark
from tidemark.core.models import Base


def load_metadata() -> MetaData:
    """Import each feature's `models` module, and return the schema that they declare."""
    for package in pkgutil.iter_modules(tidemark.__path__, "tidemark."):
        module_name = f"{package.name}.models"
        if package.ispkg and importlib.util.find_spec(module_name):
            importlib.import_module(module_name)
    return Base.metadata
