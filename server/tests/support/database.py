from sqlalchemy import func, select

from trato.models.base import Base
from trato.scheduler import list_periodic_tasks, run_periodic_task


async def execute_statement(context, statement):
    async with context.engine.begin() as connection:
        return await connection.execute(statement)


async def count_rows(context, model):
    return (await execute_statement(context, select(func.count()).select_from(model))).scalar_one()


async def dump_database(context):
    """Return the text of every row of every table."""
    tables = Base.metadata.sorted_tables
    return str([(await execute_statement(context, select(table))).all() for table in tables])


async def run_task(context, name):
    (task,) = (task for task in list_periodic_tasks(context) if task.name == name)
    await run_periodic_task(context, task)
