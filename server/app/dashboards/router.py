from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import CurrentRequester, CurrentUser
from app.core.dependencies import PageQueryDep, SessionDep
from app.dashboards import projects, service
from app.dashboards.schemas import Dashboard, ProjectDetail, ProjectPage, ProjectQuery

router = APIRouter(tags=["dashboards"])


@router.get("/dashboard")
async def get_dashboard(session: SessionDep, user: CurrentUser) -> Dashboard:
    return await service.get_dashboard(session, user)


@router.get("/projects")
async def list_projects(
    session: SessionDep, user: CurrentRequester, query: PageQueryDep
) -> ProjectPage:
    """The caller's projects, most recently ordered first."""
    return await projects.list_projects(session, user.id, query)


@router.get("/projects/totals")
async def get_project_totals(
    session: SessionDep, user: CurrentRequester, query: Annotated[ProjectQuery, Query()]
) -> ProjectDetail:
    """Without `projectName`, the totals of the orders that have no project."""
    return await projects.get_project_detail(session, user.id, query.project_name)
